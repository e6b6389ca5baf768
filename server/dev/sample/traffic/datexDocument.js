const createLocalizedText = text => `<values><value lang="de">${text}</value></values>`;

function createRecord({ id, kind, section, description, delaySeconds, start, end }) {
  const positions = section.coordinates.map(([lng, lat]) => `${lat} ${lng}`).join(' ');
  return `<situationRecord xsi:type="${kind.recordType}" id="${id}" version="1">
    <validity><validityStatus>definedByValidityTimeSpec</validityStatus><validityTimeSpecification>
      <overallStartTime>${start}</overallStartTime>${end ? `<overallEndTime>${end}</overallEndTime>` : ''}
    </validityTimeSpecification></validity>
    <impact><delays><delayTimeValue>${delaySeconds}</delayTimeValue></delays></impact>
    <generalPublicComment><comment>${createLocalizedText(description)}</comment></generalPublicComment>
    <locationReference xsi:type="SingleRoadLinearLocation">
      <gmlLineString><posList>${positions}</posList></gmlLineString>
      <alertCLinear><alertCDirection>
        <alertCDirectionNamed>${createLocalizedText(section.destination)}</alertCDirectionNamed>
      </alertCDirection></alertCLinear>
      <linearWithinLinearElement><linearElement>
        <roadNumber>${section.roadRef}</roadNumber>
      </linearElement></linearWithinLinearElement>
    </locationReference>
    ${kind.detail ?? ''}
  </situationRecord>`;
}

/** A DATEX II version 3 snapshot of `incidents`, reduced to the elements that the importer reads. */
export function createDatexDocument(incidents, now) {
  const situations = incidents.map(
    incident => `<situation id="${incident.id}">${createRecord(incident)}</situation>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<payload xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xsi:type="SituationPublication" modelBaseVersion="3">
  <publicationTime>${now.toISOString()}</publicationTime>
  ${situations.join('\n')}
</payload>`;
}
