import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useArriving } from '../../hooks/workspace';
import { EmptyState, Loading, Page } from '../ui';

/** In place of a screen whose record this device does not hold. It waits while the record may still arrive. */
export function Unavailable({ action, ...words }: ComponentProps<typeof EmptyState>) {
  const navigation = useNavigation();
  const arriving = useArriving();
  const back = { label: 'Go back', onPress: () => navigation.goBack() };
  return <Page>{arriving ? <Loading /> : <EmptyState {...words} action={action ?? back} />}</Page>;
}
