import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { UNREACHABLE_CODE } from '@/store/api/errors';
import { createStore } from '@/store/createStore';
import { createTestAdapters } from '@test/adapters';
import { InMemoryServer } from '@test/server/InMemoryServer';

import { QueryFallback } from './QueryFallback';

test('keeps the offline state between a reconnection and the refetch', () => {
  const onlineStore = createStore(createTestAdapters({ server: new InMemoryServer() }));
  const error = { status: 0, code: UNREACHABLE_CODE, message: 'Network Error' };

  render(
    <Provider store={onlineStore}>
      <QueryFallback query={{ error, isFetching: false, refetch: jest.fn() }} />
    </Provider>,
  );

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});
