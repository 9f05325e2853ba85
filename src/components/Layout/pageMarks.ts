const mark = (name: string): object => ({ dataSet: { [name]: '' } });

/** Props to spread on a view. They become the `data-` attributes that web/page.css styles. */
export const pageMarks = {
  /** Out of the keyboard's reach while another screen covers it. */
  coverable: mark('coverable'),
  /** Its child slides in from outside it. */
  slideStage: mark('slideStage'),
  /** Text and fills keep their colours in a high-contrast mode. A box with no text always does. */
  keepsColors: mark('keepsColors'),
};
