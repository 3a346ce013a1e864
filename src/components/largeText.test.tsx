import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { Button, Notice, OptionRow, Row } from '.';

/** Returns the width below which the siblings of the text "Label" wrap onto another line. */
function getWrapWidth(element, fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(element);
  let node = screen.getByText('Label');
  while (!StyleSheet.flatten(node.props.style)?.flexBasis) node = node.parent;
  const { flexBasis } = StyleSheet.flatten(node.props.style);
  screen.unmount();
  return flexBasis;
}

test.each([
  ['a notice', <Notice key="notice" icon="time" text="Label" action={<Button label="Retry" />} />],
  ['a row', <Row key="row" icon="time" label="Label" value="Unlimited" />],
  ['an option row', <OptionRow key="option" title="Label" value="¥600" />],
])('%s reserves twice the width for its text at 200%%', (_, element) => {
  expect(getWrapWidth(element, 2)).toBe(2 * getWrapWidth(element, 1));
});
