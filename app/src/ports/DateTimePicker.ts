/**
 * Props of the platform's date and time picker. Mount it while the picker is open: iOS displays it
 * inline until it is unmounted, and Android displays two dialogs and then calls `onClose`.
 */
export interface DateTimePickerProps {
    value: number;
    maximumValue: number;
    /** BCP 47 language tag. */
    locale: string;
    label: string;
    accentColor: string;
    onChange: (value: number) => void;
    onClose: () => void;
}
