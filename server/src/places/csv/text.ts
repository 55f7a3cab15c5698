import {
  MAX_ALIAS_COUNT,
  MAX_IMPORT_ROWS,
  maxPlaceLengths,
  positionRefusals,
} from '@resort-taxi/domain/contract/places.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { catalogue } from '@resort-taxi/domain/language.ts';
import type { PositionError } from '@resort-taxi/domain/places/coordinates.ts';
import { placeKinds } from '@resort-taxi/domain/places/known-place.ts';
import { town } from '@resort-taxi/domain/town.ts';

export const importText = catalogue({
  en: {
    notUtf8:
      'The file is not UTF-8 text: it is a workbook such as Excel’s .xlsx, or a CSV in another encoding. In your spreadsheet, save it as “CSV UTF-8”',
    emptyFile: 'The file is empty',
    noRows: 'The file has a header but no rows of places',
    tooManyRows: `The file has more than ${MAX_IMPORT_ROWS.toLocaleString('en-CA')} rows. Delete its blank rows or split it`,
    tooManyColumns: (limit: number) => `The file has more than ${limit} columns`,
    missingColumns: (names: string[]) =>
      `Missing column: ${names.join(', ')}. The file needs a header row with label, lat and lng, separated by commas, semicolons or tabs`,
    singleColumn:
      'The header is in a single cell. Split it into columns (Data, Text to Columns) and save again',
    duplicateColumn: (name: string) => `More than one column could be ${name}. Keep only one`,
    invalidRows: (count: number) =>
      `Nothing was imported: ${count} ${count === 1 ? 'row has an error' : 'rows have errors'}`,
    inRow: (row: number, message: string) => `Row ${row}: ${message}`,
    strayQuote:
      'A quotation mark (") is unclosed or stands inside a cell. Remove it, or save the file from a spreadsheet',
    aboveHeader: 'This place stands above the header row. Move the header to the top',
    tooManyCells: (cellCount: number, columnCount: number) =>
      `${cellCount} cells under ${columnCount} named columns. Put quotes around a value that has a comma or a decimal comma, or name the extra column`,
    emptyCell: (column: string) => `${column} is empty`,
    tooLong: (column: string, limit: number) => `${column} is longer than ${limit} characters`,
    corruptCharacter: (column: string) =>
      `${column} has a control or unreadable character. Retype it`,
    spreadsheetError: (column: string, value: string) =>
      `${column} holds the spreadsheet error ${value}`,
    notDegrees: (axis: keyof LatLng, value: string) =>
      `${axis} “${value}” is not a number in decimal degrees, such as ${town.centre[axis]}`,
    badPosition: (error: PositionError, lat: number, lng: number) =>
      `${positionRefusals[error].en} (lat ${lat}, lng ${lng})`,
    unknownKind: (value: string) => `kind “${value}” is not one of: ${placeKinds.join(', ')}`,
    aliasLimit: `other_names takes up to ${MAX_ALIAS_COUNT} names of ${maxPlaceLengths.alias} characters each`,
    duplicateLabel: (label: string, firstRow: number) =>
      `Duplicate label: “${label}” is also in row ${firstRow}`,
  },
  fr: {
    notUtf8:
      'Le fichier n’est pas du texte UTF-8 : c’est un classeur, comme un .xlsx d’Excel, ou un CSV dans un autre encodage. Dans votre tableur, enregistrez-le en « CSV UTF-8 »',
    emptyFile: 'Le fichier est vide',
    noRows: 'Le fichier a un en-tête, mais aucune ligne de lieu',
    tooManyRows: `Le fichier compte plus de ${MAX_IMPORT_ROWS.toLocaleString('fr-CA')} lignes. Supprimez ses lignes vides ou divisez-le`,
    tooManyColumns: (limit) => `Le fichier compte plus de ${limit} colonnes`,
    missingColumns: (names) =>
      `Colonne manquante : ${names.join(', ')}. Il faut une ligne d’en-tête avec label, lat et lng, séparés par des virgules, des points-virgules ou des tabulations`,
    singleColumn:
      'L’en-tête tient dans une seule cellule. Répartissez-le en colonnes (Données, Convertir), puis enregistrez de nouveau',
    duplicateColumn: (name) => `Plusieurs colonnes pourraient être ${name}. N’en gardez qu’une`,
    invalidRows: (count) =>
      `Rien n’a été importé : ${count} ${count === 1 ? 'ligne contient une erreur' : 'lignes contiennent des erreurs'}`,
    inRow: (row, message) => `Ligne ${row} : ${message}`,
    strayQuote:
      'Un guillemet (") n’est pas fermé ou se trouve dans une cellule. Retirez-le, ou enregistrez le fichier depuis un tableur',
    aboveHeader: 'Ce lieu se trouve au-dessus de l’en-tête. Placez l’en-tête en haut',
    tooManyCells: (cellCount, columnCount) =>
      `${cellCount} cellules pour ${columnCount} colonnes nommées. Mettez entre guillemets toute valeur qui contient une virgule, ou nommez la colonne en trop`,
    emptyCell: (column) => `${column} est vide`,
    tooLong: (column, limit) => `${column} dépasse ${limit} caractères`,
    corruptCharacter: (column) =>
      `${column} contient un caractère de contrôle ou illisible. Saisissez-le de nouveau`,
    spreadsheetError: (column, value) => `${column} contient l’erreur de tableur ${value}`,
    notDegrees: (axis, value) =>
      `${axis} « ${value} » n’est pas un nombre en degrés décimaux, comme ${town.centre[axis]}`,
    badPosition: (error, lat, lng) => `${positionRefusals[error].fr} (lat ${lat}, lng ${lng})`,
    unknownKind: (value) => `kind « ${value} » ne figure pas parmi : ${placeKinds.join(', ')}`,
    aliasLimit: `other_names accepte jusqu’à ${MAX_ALIAS_COUNT} noms de ${maxPlaceLengths.alias} caractères chacun`,
    duplicateLabel: (label, firstRow) =>
      `Nom en double : « ${label} » figure aussi à la ligne ${firstRow}`,
  },
});

export type ImportText = typeof importText.en;

/** Refuses the whole file, with the message that `selectMessage` picks. */
export function createFileRefusal(selectMessage: (text: ImportText) => string): Refusal {
  return new Refusal({
    code: 'invalid_file',
    status: 422,
    en: selectMessage(importText.en),
    fr: selectMessage(importText.fr),
  });
}
