/** Every stated limit, for the server's schemas and the app's forms alike. Lengths count UTF-16 units. */
export const LIMITS = {
  jsonBodyBytes: 1_048_576,
  pageSize: 200,
  idsPerList: 10_000,

  name: 200,
  title: 300,
  email: 254,
  passwordMin: 8,
  passwordMax: 1024,
  description: 20_000,

  uploadBytes: 52_428_800,
  fileName: 255,
  tag: 100,
  tagsPerDocument: 100,
  aclEntries: 500,
  folderDepth: 64,
  textExcerpt: 20_000,
  binDays: 30,

  textCharacters: 5_000_000,
  pages: 10_000,
  scannedPages: 1000,
  sheetRows: 200_000,
  pixels: 250_000_000,
  unpackedBytes: 524_288_000,
  readingSeconds: 180,
  readingMegabytes: 2048,

  projectManagers: 100,
  processSteps: 100,
  stepDays: 3650,
  taskAttachments: 100,
  taskReminderMinutes: 527_040,
  comment: 10_000,

  query: 2000,
  savedSearches: 100,
  synonymGroups: 1000,
  synonymTerms: 20,
  synonymTerm: 100,

  reportIntervals: 1100,
  spreadsheetTasks: 1_000_000,
  goalDays: 1830,
  goalTarget: 1_000_000_000,
};
