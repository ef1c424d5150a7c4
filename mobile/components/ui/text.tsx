import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as PlainText, type TextProps } from 'react-native';
import { classes } from '@/utils/classes';

const styles = cva('', {
    variants: {
        variant: {
            display: 'text-[32px] leading-[40px] font-bold',
            title: 'text-[24px] leading-[32px] font-bold',
            heading: 'text-[20px] leading-[28px] font-bold',
            strong: 'text-[17px] leading-[24px] font-semibold',
            body: 'text-[17px] leading-[24px]',
            label: 'text-[15px] leading-[20px] font-semibold',
            detail: 'text-[15px] leading-[20px]',
            note: 'text-[13px] leading-[18px]',
            badge: 'text-[12px] leading-[16px] font-bold',
        },
        tone: {
            ink: 'text-ink',
            soft: 'text-ink-soft',
            action: 'text-action',
            danger: 'text-danger',
            inverse: 'text-surface',
            white: 'text-white',
        },
    },
    defaultVariants: { variant: 'body', tone: 'ink' },
});

export type Tone = NonNullable<VariantProps<typeof styles>['tone']>;

export function Text({
    variant,
    tone,
    className,
    ...props
}: TextProps & VariantProps<typeof styles>): ReactElement {
    return <PlainText className={classes(styles({ variant, tone }), className)} {...props} />;
}
