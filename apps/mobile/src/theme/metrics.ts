export const spacing = { xs: 4, sm: 8, gap: 12, md: 16, gutter: 20, lg: 24, xl: 32 } as const;

export const radii = { control: 12, card: 16, artwork: 24, full: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, roundButton: 60, icon: 20, smallIcon: 16 } as const;
