export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radii = { sm: 8, md: 12, lg: 24, full: 999 };

export const sizes = { control: 50, touchTarget: 48 };

export const shadows = {
    sm: { boxShadow: '0 2px 8px rgba(15, 31, 36, 0.06)' },
    md: { boxShadow: '0 4px 14px rgba(15, 31, 36, 0.2)' },
    lg: { boxShadow: '0 12px 32px rgba(15, 31, 36, 0.25)' },
};

/** Animation durations in milliseconds. */
export const durations = { press: 100, fade: 150, enter: 280, exit: 180, progress: 600 };
