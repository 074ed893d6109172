import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const MIN_TARGET_SIZE_PT = 44;

function isControl(element) {
  const isHostElement = typeof element.type === 'string';
  return (
    isHostElement && (element.type === 'TextInput' || Boolean(element.props.onClick ?? element.props.onPress))
  );
}

function listControlViolations({ type, props }) {
  const label = props['aria-label'] ?? props.accessibilityLabel;
  const { minHeight, height, minWidth, width } = StyleSheet.flatten(props.style) ?? {};
  const targetSize = Math.min(height ?? minHeight ?? 0, typeof width === 'number' ? width : (minWidth ?? 0));
  return [
    type !== 'TextInput' && !(props.role ?? props.accessibilityRole) && `"${label}" has no role`,
    !label && `a ${props.role ?? type} has no aria-label`,
    targetSize < MIN_TARGET_SIZE_PT && `"${label}" has a target of ${targetSize} pt`,
  ].filter(Boolean);
}

/** Lists the visible controls that lack a role, a label or a 44 pt target. */
function listAccessibilityViolations() {
  return screen.UNSAFE_root.findAll(isControl)
    .filter((element) => !isHiddenFromAccessibility(element))
    .flatMap(listControlViolations);
}

/** Text outside a `Text` is an error on a phone, but not in the test renderer or the preview. */
function listRawTextViolations(node) {
  if (typeof node === 'string') return [`"${node}" is outside a Text`];
  return node?.type === 'Text' ? [] : (node?.children ?? []).flatMap(listRawTextViolations);
}

export function listScreenViolations() {
  return [...listAccessibilityViolations(), ...[screen.toJSON()].flat().flatMap(listRawTextViolations)];
}
