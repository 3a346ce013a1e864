import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { Button, IconTile, MaxFontScaleContext, Notice, OptionRow, Row } from '.';

function setFontScale(fontScale) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
}

/** Returns the width below which the siblings of the text "Label" wrap onto another line. */
function getWrapWidth(element, fontScale) {
  setFontScale(fontScale);
  render(element);
  let node = screen.getByText('Label');
  while (!StyleSheet.flatten(node.props.style)?.flexBasis) node = node.parent;
  const { flexBasis } = StyleSheet.flatten(node.props.style);
  screen.unmount();
  return flexBasis;
}

test.each([
  ['a notice', <Notice key="notice" icon="time" text="Label" action={<Button label="Retry" />} />],
  [
    'a row',
    <Row key="row" icon="time" label="Label" description="Renews monthly" value="Unlimited" />,
  ],
  ['an option row', <OptionRow key="option" title="Label" description="7 days" value="¥600" />],
])('%s reserves twice the width for its text at 200%%', (_, element) => {
  expect(getWrapWidth(element, 2)).toBe(2 * getWrapWidth(element, 1));
});

test('a notice reserves no width for a text size that its layout does not allow', () => {
  const notice = (
    <MaxFontScaleContext value={1}>
      <Notice icon="time" text="Label" />
    </MaxFontScaleContext>
  );

  expect(getWrapWidth(notice, 2)).toBe(getWrapWidth(notice, 1));
});

test.each([
  [1, 1],
  [2, 0],
])('at font scale %d, a row on a small phone has %d icon tiles', (fontScale, expectedCount) => {
  setFontScale(fontScale);

  render(<Row icon="time" label="Label" />);

  expect(screen.UNSAFE_queryAllByType(IconTile)).toHaveLength(expectedCount);
});
