// An A4 document that is filled from the top down, and the few ways of drawing on it.
import { fileURLToPath } from 'node:url';
import PDFDocument from 'pdfkit';

export const COLOURS = {
  text: '#201f1e',
  muted: '#605e5c',
  line: '#e1dfdd',
  panel: '#f7f6f5',
  primary: '#0f6cbd',
  pale: '#b4d2ee',
  success: '#107c10',
  warning: '#8e562e',
  error: '#c50f1f',
};

export const LEFT = 42;
export const WIDTH = 511;
const TOP = 42;
const BOTTOM = 786;

const fontFile = (name) => fileURLToPath(import.meta.resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`));
const FONTS = { regular: fontFile('DejaVuSansCondensed'), bold: fontFile('DejaVuSansCondensed-Bold') };

export class Page {
  y = TOP;

  constructor(info, lang) {
    this.doc = new PDFDocument({
      size: 'A4',
      margin: 0,
      bufferPages: true,
      font: FONTS.regular,
      info,
      lang,
      displayTitle: true,
    });
  }

  /** Text that is too long for `width` and `lines` ends in an ellipsis. */
  text(
    content,
    x,
    y,
    { width = WIDTH, size = 8.5, bold = false, colour = COLOURS.text, align = 'left', lines = 1 } = {},
  ) {
    this.doc
      .font(bold ? FONTS.bold : FONTS.regular)
      .fontSize(size)
      .fillColor(colour);
    const height = this.doc.currentLineHeight(true) * (lines + 0.5);
    this.doc.text(content, x, y, { width, height, align, ellipsis: true });
  }

  widthOf(content, size) {
    return this.doc.font(FONTS.regular).fontSize(size).widthOfString(content);
  }

  box(x, y, width, height, colour) {
    if (width > 0 && height > 0) this.doc.rect(x, y, width, height).fill(colour);
  }

  rule(y, { x = LEFT, width = WIDTH, colour = COLOURS.line } = {}) {
    this.box(x, y - 0.3, width, 0.6, colour);
  }

  /** Turns the page unless `height` still fits. */
  makeRoom(height) {
    if (this.y + height <= BOTTOM) return;
    this.doc.addPage();
    this.y = TOP;
  }

  /** A heading, which stays on one page with the `height` that follows it. */
  section(title, height, note) {
    this.y += 18;
    this.makeRoom(height + (note ? 31 : 19));
    this.text(title, LEFT, this.y, { size: 11, bold: true });
    if (note) this.text(note, LEFT, (this.y += 15), { size: 7.5, colour: COLOURS.muted });
    this.y += note ? 16 : 19;
  }

  note(content) {
    this.text(content, LEFT, this.y, { colour: COLOURS.muted });
    this.y += 12;
  }

  finish(footer, pageLabel) {
    const { count } = this.doc.bufferedPageRange();
    for (let index = 0; index < count; index++) {
      this.doc.switchToPage(index);
      const style = { size: 7.5, colour: COLOURS.muted };
      this.rule(BOTTOM + 14);
      this.text(footer, LEFT, BOTTOM + 20, { ...style, width: WIDTH - 100 });
      this.text(pageLabel(index + 1, count), LEFT, BOTTOM + 20, { ...style, align: 'right' });
    }
    this.doc.end();
  }
}
