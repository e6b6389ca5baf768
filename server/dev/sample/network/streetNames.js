const splitList = text => text.trim().split(/\s+/);

const STEMS =
  splitList(`Kirchen Schul Linden Mühl Garten Berg Feld Wiesen Brunnen Markt Kloster Rosen Birken Ahorn
  Buchen Eichen Tannen Weiden Erlen Kastanien Flieder Nelken Tulpen Veilchen Lerchen Amsel Finken Schwalben Falken
  Adler Hirschen Fischer Gerber Färber Weber Schmied Binder Hafner Seiler Bäcker Mozart Haydn Schubert Bruckner
  Mahler Lanner Lehár Goethe Schiller Nestroy Raimund Stifter Rosegger Grillparzer Klimt Kepler Doppler Ressel
  Sonnen Stern Quellen Teich Bach Wald Weinberg Keller Anger Burg Schloss Kapellen Post Zoll Salz Ziegel Stein`);
const SUFFIXES = ['gasse', 'straße', 'weg'];
const FIRST_NAMES =
  splitList(`Anna Maria Rosa Berta Hedwig Ida Paula Emma Franz Josef Karl Johann Leopold Anton Ludwig
  Otto Alois Ernst Hugo Viktor Marie Luise Olga Erika Helene Grete Rudolf Georg Adele Emil`);
const LAST_NAMES =
  splitList(`Gruber Huber Wagner Pichler Steiner Moser Hofer Leitner Berger Fuchs Eder Winkler Reiter
  Egger Brunner Auer Wallner Aigner Ebner Koller Lechner Haas Lang Wimmer Kern Holzer Riegler Strobl Kainz Posch
  Bauer Mayer Schwarz Wolf Baumann Binder Weiss Maier Lehner Wieser Haider Schuster Hauser Lackner Mayr Fink Graf Hofbauer
  Kaiser Karner Kofler Lindner Novak Ortner Rainer Resch Seidl Stadler Unger Zauner`);
const UNIVERSAL_NAMES = ['Hauptstraße', 'Bahnhofstraße'];

const SHORT_NAMES = STEMS.flatMap(stem => SUFFIXES.map(suffix => stem + suffix));
const PERSON_NAMES = FIRST_NAMES.flatMap(firstName =>
  LAST_NAMES.flatMap(lastName =>
    ['Gasse', 'Straße', 'Weg'].map(suffix => `${firstName}-${lastName}-${suffix}`),
  ),
);

/** Returns a function that gives the next street name of one town. Names repeat only once all are used. */
export function createStreetNameSource(random) {
  // A prime step that divides neither list's length visits every name once, in a scattered order.
  const step = 997;
  const offset = random.nextInteger(0, PERSON_NAMES.length);
  let nameCount = 0;
  return () => {
    const index = nameCount - UNIVERSAL_NAMES.length;
    const names = index < SHORT_NAMES.length ? SHORT_NAMES : PERSON_NAMES;
    nameCount += 1;
    return UNIVERSAL_NAMES[nameCount - 1] ?? names[(offset + index * step) % names.length];
  };
}
