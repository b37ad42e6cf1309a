import { StyleSheet } from 'react-native';

function getStyle(node) {
  return StyleSheet.flatten(node.props?.style) ?? {};
}

function getText(node) {
  return typeof node === 'string'
    ? node
    : (node.children ?? []).map(getText).join(' ');
}

// Yoga ignores the basis of a row's only flexible child if it grows and shrinks.
function isFlexWrapIgnored(node) {
  if (getStyle(node).flexWrap !== 'wrap' || node.children.length < 2)
    return false;
  const flexibleStyles = node.children
    .map(getStyle)
    .filter(({ flex, flexGrow, flexShrink }) => flex || flexGrow || flexShrink);
  return (
    flexibleStyles.length === 1 &&
    flexibleStyles[0].flexGrow > 0 &&
    flexibleStyles[0].flexShrink > 0
  );
}

/** Lists what a browser renders and Android does not, in the result of `toJSON`. */
export function listNativeRenderErrors(node) {
  if (Array.isArray(node)) return node.flatMap(listNativeRenderErrors);
  if (!node.children || node.type === 'Text') return [];
  const errors = node.children
    .filter(child => typeof child === 'string')
    .map(text => `String outside <Text>: "${text}"`);
  if (isFlexWrapIgnored(node))
    errors.push(
      `flexShrink prevents this row from wrapping: "${getText(node)}"`,
    );
  return [...errors, ...listNativeRenderErrors(node.children)];
}
