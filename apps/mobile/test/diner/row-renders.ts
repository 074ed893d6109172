import { screen } from '@testing-library/react-native';

/** Maps each mounted dish row's label to its props object, which React replaces on every render. */
export function mapRowProps() {
  const rows = screen.root.findAll(
    ({ type, props }) => type === 'View' && /, €[\d.,]+$/.test(props.accessibilityLabel),
  );
  return new Map(rows.map(({ props }) => [props.accessibilityLabel, props]));
}

/** Counts the rows that were in `previousRowProps` with the same content and have rendered since. */
export function countRerenderedRows(previousRowProps) {
  return [...mapRowProps()].filter(
    ([label, props]) => previousRowProps.has(label) && previousRowProps.get(label) !== props,
  ).length;
}
