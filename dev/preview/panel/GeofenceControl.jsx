export default function GeofenceControl({ device, state }) {
  return (
    <section>
      <h2>Geofences</h2>
      {state.geofenceRegions.length === 0 && (
        <p>Turn on "Remind me nearby" for a partner, then enter its radius here.</p>
      )}
      <div className="buttons">
        {state.geofenceRegions.map(({ id, radiusMeters }) => (
          <button key={id} onClick={() => device.enterGeofence(id)}>
            Enter {id} ({radiusMeters} m)
          </button>
        ))}
      </div>
    </section>
  );
}
