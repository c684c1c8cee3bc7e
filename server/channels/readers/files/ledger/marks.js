// The marks that owners put in a cell in place of a word or a value.

export const isYes = (cell) =>
  /^(?:[oOㅇ○◯●⭕vV✓✔☑√]\uFE0F?|y|yes|ok|true|예|네|유)$/iu.test(cell);

export const isNo = (cell) =>
  /^(?:[x×✕0]|n|no|false|아니[오요]|무)$/i.test(cell);

/** "The same as above." */
export const isDitto = (cell) =>
  /^(?:[〃″"“”↑]{1,2}|''|상동|동일|위와 ?(?:같음|동일)|ditto)$/i.test(cell);
