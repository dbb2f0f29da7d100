const SECTIONS = 4;

export const RATE_AXIS = { top: 1, sections: SECTIONS };

/** An axis from zero to at least `largest`, whose every line is a round whole number. */
export function countAxis(largest) {
  const least = Math.max(largest / SECTIONS, 1);
  const power = 10 ** Math.floor(Math.log10(least));
  const steps = [1, 2, 2.5, 5, 10].map((factor) => factor * power);
  const step = steps.find((candidate) => Number.isInteger(candidate) && candidate >= least);
  const sections = Math.max(Math.ceil(largest / step), 1);
  return { top: step * sections, sections };
}

/** Which of `count` columns across `width` get a label, and its left edge: inside the width, and clear of the others. */
export function placeLabels(count, width, labelWidth) {
  const column = width / count;
  const every = Math.ceil(labelWidth / column);
  const places = [];
  for (let index = 0; index < count; index++) {
    const left = (index + 0.5) * column - labelWidth / 2;
    const isClear = places.length === 0 || index >= places.at(-1).index + every;
    if (isClear && left >= -labelWidth / 2 && left + labelWidth * 0.75 <= width) places.push({ index, left });
  }
  return places;
}
