import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen, Skeleton, TeaBowl } from '@/components';
import { useGetMeQuery } from '@/store/account/api';

import { QueryFallback } from '../components/QueryFallback';

/** Shown when the phone has a session but no cached account. */
export function AccountLoadingScreen(): ReactNode {
  const query = useGetMeQuery();
  return (
    <Screen>
      <QueryFallback
        query={query}
        skeleton={
          <Skeleton style={styles.logo}>
            <TeaBowl size={136} />
          </Skeleton>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
