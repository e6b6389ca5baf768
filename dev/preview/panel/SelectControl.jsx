/** `options` maps each label to its value. Values are compared as JSON. */
export default function SelectControl({ label, options, value, onChange }) {
  const selectedLabel = Object.keys(options).find(
    name => JSON.stringify(options[name]) === JSON.stringify(value),
  );
  return (
    <label>
      {label}
      <select value={selectedLabel} onChange={event => onChange(options[event.target.value])}>
        {Object.keys(options).map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}
