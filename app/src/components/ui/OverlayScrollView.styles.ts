import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    // With the default of 1, Yoga stretches the scroll view and its parent to the screen height.
    scrollView: { flexGrow: 0 },
});
