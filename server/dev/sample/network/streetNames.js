const splitList = text => text.trim().split(/\s+/);

const NATURE_STEMS =
  splitList(`Kirchen Linden Mühl Brunnen Kloster Rosen Birken Ahorn Buchen Eichen Tannen Weiden
  Erlen Kastanien Flieder Nelken Tulpen Veilchen Lerchen Amsel Finken Schwalben Falken Adler Hirschen Fischer Sonnen
  Stern Quellen Teich Wald Wein Keller Burg Schloss Kapellen Ziegel Stein Eschen Föhren Hasel Nuss Kirschen Apfel
  Holler Lilien Mohn Klee Biber Fuchs Hasen Reiher Tauben Meisen Silber Kreuz Marien Turm Jäger Winzer`);
const OTHER_STEMS =
  splitList(`Schul Garten Berg Feld Wiesen Markt Gerber Färber Weber Schmied Binder Hafner Seiler
  Bäcker Mozart Haydn Schubert Bruckner Mahler Lanner Goethe Schiller Nestroy Raimund Stifter Grillparzer Klimt Kepler
  Doppler Ressel Bach Anger Post Zoll Salz`);
const INFIXES = splitList('hof feld berg garten bach grund park tal wiesen acker');
const SUFFIXES = ['gasse', 'straße', 'weg'];
const UNIVERSAL_NAMES = ['Hauptstraße', 'Bahnhofstraße'];
// A prime that divides neither list's length, so that stepping by it visits every name once.
const NAME_STEP = 997;

const combineParts = (starts, ends) => starts.flatMap(start => ends.map(end => start + end));

function listVariants(name) {
  const ending = name.endsWith('weg') ? 'er' : 'e';
  return [name, `Ober${ending} ${name}`, `Unter${ending} ${name}`];
}

const SHORT_NAMES = combineParts([...NATURE_STEMS, ...OTHER_STEMS], SUFFIXES);
const LONG_NAMES = combineParts(combineParts(NATURE_STEMS, INFIXES), SUFFIXES).flatMap(listVariants);

/** Returns a function that gives the next street name of one town. Names repeat only once all are used. */
export function createStreetNameSource(random) {
  const offset = random.nextInteger(0, LONG_NAMES.length);
  let nameCount = 0;
  return () => {
    const index = nameCount - UNIVERSAL_NAMES.length;
    const names = index < SHORT_NAMES.length ? SHORT_NAMES : LONG_NAMES;
    nameCount += 1;
    return UNIVERSAL_NAMES[nameCount - 1] ?? names[(offset + index * NAME_STEP) % names.length];
  };
}
