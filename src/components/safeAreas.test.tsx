import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { SPACING } from '@/theme';

import {
  Button,
  DetailHeader,
  Dialog,
  EmptyState,
  Screen,
  ScrollScreen,
  TabHeader,
  Text,
  ToastProvider,
  useShowToast,
} from '.';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

const CONTENT = <Text>Content</Text>;
const DIALOG = (
  <Dialog isOpen icon="trash" title="Content" message="" confirmLabel="OK" onConfirm={jest.fn()} />
);

function renderWithInsets(element) {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <NavigationContainer>{element}</NavigationContainer>
    </SafeAreaInsetsContext>,
  );
}

function getAncestorProps(text) {
  const ancestorProps = [];
  for (let node = screen.getByText(text).parent; node; node = node.parent) {
    if (typeof node.type === 'string') ancestorProps.push(node.props);
  }
  return ancestorProps;
}

/** Returns the sum of `styleName` over the views and scroll containers around `text`. */
function sumAncestorStyles(text, styleName) {
  return getAncestorProps(text)
    .flatMap(({ style, contentContainerStyle }) => [style, contentContainerStyle])
    .reduce((sum, style) => sum + (StyleSheet.flatten(style)?.[styleName] ?? 0), 0);
}

test.each([
  ['a screen without a header', <Screen key="screen">{CONTENT}</Screen>],
  ['a tab header', <TabHeader key="tab" title="Content" />],
  ['a detail header', <DetailHeader key="detail" title="Content" />],
  ['a dialog', DIALOG],
])('%s clears the status bar', (_, element) => {
  renderWithInsets(element);

  expect(sumAncestorStyles('Content', 'paddingTop')).toBeGreaterThanOrEqual(INSETS.top);
});

test('a screen with a header applies the top inset once', () => {
  renderWithInsets(<Screen header={<TabHeader title="Title" />}>{CONTENT}</Screen>);

  expect(sumAncestorStyles('Title', 'paddingTop')).toBeLessThan(2 * INSETS.top);
});

test.each([
  ['scrolling content', <ScrollScreen key="content">{CONTENT}</ScrollScreen>],
  ['a footer', <ScrollScreen key="footer" footer={CONTENT} />],
  ['an empty state', <EmptyState key="empty" title="Content" message="" />],
  ['a dialog', DIALOG],
])('%s clears the home indicator', (_, element) => {
  renderWithInsets(element);

  expect(sumAncestorStyles('Content', 'paddingBottom')).toBeGreaterThanOrEqual(INSETS.bottom);
});

test('content above the tab bar has no bottom inset', () => {
  renderWithInsets(
    <BottomTabBarHeightContext value={92}>
      <ScrollScreen>{CONTENT}</ScrollScreen>
    </BottomTabBarHeightContext>,
  );

  expect(sumAncestorStyles('Content', 'paddingBottom')).toBe(SPACING.xl);
});

// The mock of `KeyboardStickyView` is a plain view that keeps its `offset` prop.
describe('keyboard', () => {
  const STICKY_VIEW_PROPS = expect.objectContaining({ offset: { opened: INSETS.bottom } });

  test('a footer follows the keyboard', () => {
    renderWithInsets(<ScrollScreen footer={CONTENT} />);

    expect(getAncestorProps('Content')).toContainEqual(STICKY_VIEW_PROPS);
  });

  test('a toast follows the keyboard', () => {
    function ToastButton() {
      const showToast = useShowToast();
      return <Button label="Copy" onPress={() => showToast({ icon: 'copy', text: 'Copied' })} />;
    }
    renderWithInsets(
      <ToastProvider>
        <ToastButton />
      </ToastProvider>,
    );

    fireEvent.press(screen.getByRole('button'));

    expect(getAncestorProps('Copied')).toContainEqual(STICKY_VIEW_PROPS);
  });
});
