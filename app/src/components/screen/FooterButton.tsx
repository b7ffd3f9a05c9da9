import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsTablet } from '../../utils/useLayout.ts';
import { Button, type ButtonProps } from '../Button.tsx';

/** The main action in a screen's footer. Only a phone gives it the whole width. */
export function FooterButton(props: ButtonProps): ReactNode {
  return <Button style={useIsTablet() && styles.trailing} {...props} />;
}

const styles = StyleSheet.create({
  trailing: { alignSelf: 'flex-end', minWidth: 240 },
});
