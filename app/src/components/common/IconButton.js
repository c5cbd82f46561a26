import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ label, icon, tone = 'text', children, ...props }) {
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, props.disabled && styles.disabled]}
    >
      <Icon name={icon} size={24} tone={tone} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.3 },
});
