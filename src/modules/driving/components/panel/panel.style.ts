import { StyleSheet } from 'react-native';

import { SIZE } from '../../../../shared';

export const buttonStyles = StyleSheet.create({
  main: { minHeight: 64 },
  half: { flex: 1, minHeight: SIZE.tripTouch },
});
