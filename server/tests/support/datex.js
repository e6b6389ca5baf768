export const createPointLocation = (lat, lng, extra = '') =>
  `<locationReference><pointByCoordinates><pointCoordinates>
    <latitude>${lat}</latitude><longitude>${lng}</longitude>
  </pointCoordinates></pointByCoordinates>${extra}</locationReference>`;

export const createLineLocation = positionList =>
  `<locationReference><gmlLineString><posList>${positionList}</posList></gmlLineString></locationReference>`;

function createRecord({
  id,
  recordType = 'Accident',
  lat = 48.2,
  lng = 16.4,
  location = createPointLocation(lat, lng),
  start = '2027-01-12T08:00:00Z',
  end,
  validity = '',
  periods = '',
  detail = '',
}) {
  return `<sit:situationRecord xsi:type="sit:${recordType}" id="${id}">
    <validity>${validity}<validityTimeSpecification>
      <overallStartTime>${start}</overallStartTime>${end ? `<overallEndTime>${end}</overallEndTime>` : ''}${periods}
    </validityTimeSpecification></validity>${location}${detail}
  </sit:situationRecord>`;
}

/** A DATEX II version 3 publication with one situation per record. */
export function createDatexXml(records) {
  const situations = records.map(
    record =>
      `<sit:situation id="${record.id}">${record.header ?? ''}${createRecord(record)}</sit:situation>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<payload xmlns:sit="http://datex2.eu/schema/3/situation" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"
  xsi:type="sit:SituationPublication">${situations.join('')}</payload>`;
}

export function importTrafficRecords({ importContent }, records) {
  return importContent('traffic', { fileName: 'traffic.xml', content: createDatexXml(records) });
}
