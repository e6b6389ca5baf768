// Approximate station positions as "name lat,lng".
const STATION_TEXT = `Oberlaa 48.142,16.4; Reumannplatz 48.1745,16.378; Wien Hauptbahnhof 48.1855,16.3745;
  Taubstummengasse 48.1945,16.3702; Karlsplatz 48.2004,16.3697; Stephansplatz 48.2082,16.3716;
  Schwedenplatz 48.2116,16.3777; Praterstern 48.2185,16.392; Vorgartenstraße 48.224,16.401;
  Kaisermühlen 48.2328,16.4165; Kagran 48.243,16.433; Kagraner Platz 48.2505,16.4435; Leopoldau 48.272,16.448;
  Volkstheater 48.205,16.358; Rathaus 48.2105,16.3555; Schottentor 48.2145,16.362; Schottenring 48.2168,16.3705;
  Taborstraße 48.2193,16.381; Messe-Prater 48.2177,16.405; Stadion 48.2105,16.4205; Stadlau 48.2195,16.45;
  Donauspital 48.2192,16.466; Ottakring 48.2115,16.3115; Hütteldorfer Straße 48.1995,16.3115;
  Johnstraße 48.1977,16.32; Westbahnhof 48.1965,16.339; Neubaugasse 48.199,16.352; Stubentor 48.2068,16.379;
  Wien Mitte 48.2062,16.3852; Rochusgasse 48.2023,16.3918; Kardinal-Nagl-Platz 48.1975,16.3997;
  Schlachthausgasse 48.1945,16.407; Erdberg 48.1915,16.414; Gasometer 48.185,16.4178; Enkplatz 48.1745,16.415;
  Simmering 48.1697,16.4205; Wien Hütteldorf 48.197,16.261; Unter St. Veit 48.191,16.286; Hietzing 48.1878,16.3045;
  Schönbrunn 48.1865,16.3195; Längenfeldgasse 48.185,16.335; Margaretengürtel 48.1885,16.343;
  Kettenbrückengasse 48.1967,16.358; Stadtpark 48.2025,16.379; Friedensbrücke 48.227,16.3625;
  Spittelau 48.2355,16.3585; Heiligenstadt 48.249,16.3655; Siebenhirten 48.137,16.312; Alterlaa 48.151,16.317;
  Wien Meidling 48.1745,16.333; Thaliastraße 48.2078,16.3385; Alser Straße 48.217,16.342; Volksoper 48.2255,16.3495;
  Handelskai 48.2415,16.385; Floridsdorf 48.2565,16.4; Rennweg 48.1947,16.386`;

export const VIENNA_STATION_POINTS = new Map(
  STATION_TEXT.split(';').map(entry => {
    const [, name, lat, lng] = /(\S.*) ([\d.]+),([\d.]+)/.exec(entry);
    return [name, [Number(lng), Number(lat)]];
  }),
);

// A stop is a station of Vienna or, by the beginning of its name, the station of a town.
const LINE_ROWS = [
  [
    'U1',
    'metro',
    'D8232A',
    `Oberlaa, Reumannplatz, Wien Hauptbahnhof, Taubstummengasse, Karlsplatz, Stephansplatz,
    Schwedenplatz, Praterstern, Vorgartenstraße, Kaisermühlen, Kagran, Kagraner Platz, Leopoldau`,
  ],
  [
    'U2',
    'metro',
    '8E4D9B',
    `Karlsplatz, Volkstheater, Rathaus, Schottentor, Schottenring, Taborstraße, Praterstern,
    Messe-Prater, Stadion, Stadlau, Donauspital`,
  ],
  [
    'U3',
    'metro',
    'B85400',
    `Ottakring, Hütteldorfer Straße, Johnstraße, Westbahnhof, Neubaugasse, Volkstheater,
    Stephansplatz, Stubentor, Wien Mitte, Rochusgasse, Kardinal-Nagl-Platz, Schlachthausgasse, Erdberg, Gasometer,
    Enkplatz, Simmering`,
  ],
  [
    'U4',
    'metro',
    '007A3D',
    `Wien Hütteldorf, Unter St. Veit, Hietzing, Schönbrunn, Längenfeldgasse, Margaretengürtel,
    Kettenbrückengasse, Karlsplatz, Stadtpark, Wien Mitte, Schwedenplatz, Schottenring, Friedensbrücke, Spittelau,
    Heiligenstadt`,
  ],
  [
    'U6',
    'metro',
    '8A5A2B',
    `Siebenhirten, Alterlaa, Wien Meidling, Längenfeldgasse, Westbahnhof, Thaliastraße,
    Alser Straße, Volksoper, Spittelau, Handelskai, Floridsdorf`,
  ],
  [
    'S3',
    'suburban',
    '0B6FB8',
    `Wiener Neustadt, Baden, Mödling, Perchtoldsdorf, Wien Meidling, Wien Hauptbahnhof, Rennweg,
    Wien Mitte, Praterstern, Handelskai, Floridsdorf, Korneuburg, Stockerau`,
  ],
  ['S40', 'suburban', '0B6FB8', 'Spittelau, Heiligenstadt, Klosterneuburg, Tulln, Krems, St. Pölten'],
  [
    'REX 6',
    'suburban',
    '44546A',
    'Wien Hauptbahnhof, Bruck an der Leitha, Neusiedl am See, Eisenstadt, Wiener Neustadt',
  ],
  [
    'IC 1',
    'intercity',
    'A6192E',
    `Wien Hauptbahnhof, Wien Meidling, St. Pölten, Amstetten, Linz, Wels, Vöcklabruck, Salzburg,
    Kufstein, Wörgl, Innsbruck, Landeck, Bludenz, Feldkirch, Dornbirn, Bregenz`,
  ],
  [
    'IC 2',
    'intercity',
    'A6192E',
    `Wien Hauptbahnhof, Wien Meidling, Wiener Neustadt, Mürzzuschlag, Bruck an der Mur, Graz,
    Wolfsberg, Klagenfurt, Villach`,
  ],
  [
    'IC 3',
    'intercity',
    'A6192E',
    'Salzburg, Hallein, Bischofshofen, Spittal an der Drau, Villach, Klagenfurt',
  ],
  ['IC 4', 'intercity', 'A6192E', 'Linz, Kirchdorf an der Krems, Liezen, Leoben, Graz'],
];

export const RAIL_LINES = LINE_ROWS.map(([name, lineType, color, stopText]) => ({
  name,
  lineType,
  color,
  stopNames: stopText.split(/,\s+/),
}));
