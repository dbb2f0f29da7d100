const LOOKS = {
  pdf: { icon: 'file-pdf-box', tone: 'red' },
  word: { icon: 'file-word-box', tone: 'blue' },
  excel: { icon: 'file-excel-box', tone: 'green' },
  slides: { icon: 'file-powerpoint-box', tone: 'orange' },
  text: { icon: 'text-box', tone: 'slate' },
  image: { icon: 'image', tone: 'green' },
  folder: { icon: 'folder', tone: 'primary' },
  shared: { icon: 'folder-account', tone: 'secondary' },
  paper: { icon: 'book-open-variant', tone: 'violet' },
};

export const lookOf = (type) => LOOKS[type] ?? LOOKS.paper;
