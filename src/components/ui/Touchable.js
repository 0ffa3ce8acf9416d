import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a Pressable with a role and pressed feedback. */
const Touchable = ({ role = 'button', isDisabled = false, style, ...props }) => (
  <Pressable
    role={role}
    disabled={isDisabled}
    style={({ pressed }) => [style, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});

export default Touchable;
