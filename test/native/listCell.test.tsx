import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { LIST_PROPS } from '../../src/components/common/ScreenLayout';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 100, height: 100 } } };

function createList(items) {
  return (
    <FlashList
      {...LIST_PROPS}
      data={items}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('a layout event that arrives after its row was removed is ignored', () => {
  render(createList(['first', 'second', 'third']));
  const handleLayout = findLayoutHandler(screen.getByText('third'));
  screen.rerender(createList(['first']));
  expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
});
