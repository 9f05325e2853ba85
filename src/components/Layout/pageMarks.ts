const mark = (name: string): object => ({ dataSet: { [name]: '' } });

/** Props to spread on a view. They become the `data-` attributes that web/page.css styles. */
export const pageMarks = {
  /** A screen that is hidden while another covers it. */
  coverable: mark('coverable'),
  /** It holds an endless animation. */
  pulse: mark('pulse'),
  /** Its child slides in from outside it. */
  slideStage: mark('slideStage'),
  /** Text and fills keep their colours in a high-contrast mode. A box with no text always does. */
  keepsColors: mark('keepsColors'),
};
