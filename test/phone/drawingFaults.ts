import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';

const styleOf = node => StyleSheet.flatten(node.props.style) ?? {};
const elementsIn = node => (node.children ?? []).filter(child => typeof child !== 'string');
const textOf = node =>
  typeof node === 'string' ? node : (node.children ?? []).map(textOf).join('');

function isSizedByContent(node, parent) {
  const { width, flex, flexBasis, alignSelf, position } = styleOf(node);
  const { flexDirection, alignItems = 'stretch' } = styleOf(parent);
  if (width !== undefined || position === 'absolute') return false;
  if (flexDirection === 'row') return (flex ?? flexBasis) === undefined;
  return (alignSelf ?? alignItems) !== 'stretch';
}

/** Each of these looks right in a browser. */
const FAULTS = {
  'Text outside a Text is refused': node =>
    node.type !== 'Text' && node.children?.some(child => typeof child === 'string'),

  'Yoga gives a row with a growing child all the width on offer': (node, parent) =>
    styleOf(node).flexDirection === 'row' &&
    isSizedByContent(node, parent) &&
    elementsIn(node).some(child => styleOf(child).flexGrow > 0 || styleOf(child).flex > 0),

  'Yoga squeezes text that can both grow and shrink, and does not wrap its row': (node, parent) =>
    node.type === 'Text' &&
    styleOf(parent).flexWrap === 'wrap' &&
    styleOf(node).flexGrow > 0 &&
    styleOf(node).flexShrink > 0,

  "Android gives a whole paragraph its last span's line height": (node, parent) =>
    parent.type === 'Text' && styleOf(node).lineHeight < styleOf(parent).lineHeight,

  'A screen reader cannot reach a control inside another element': node =>
    (node.props.accessible || node.props.tabIndex === 0) &&
    pairsUnder(node).some(([{ type, props }]) => type === 'TextInput' || props.onClick),

  'Android crashes on a path that it cannot parse': node =>
    /NaN|Infinity|undefined/.test(node.props.d ?? ''),
};

/** Every element below one, with its parent. */
const pairsUnder = parent =>
  elementsIn(parent).flatMap(node => [[node, parent], ...pairsUnder(node)]);

export const drawingFaults = tree =>
  pairsUnder({ props: {}, children: compact([tree].flat()) }).flatMap(([node, parent]) =>
    Object.keys(FAULTS)
      .filter(fault => FAULTS[fault](node, parent))
      .map(fault => `${fault}: ${node.props.testID ?? textOf(node).slice(0, 20)}`),
  );
