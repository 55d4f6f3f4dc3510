import {Text as NativeText, type TextProps} from 'react-native';

const VARIANTS = {
  hero: 'font-semibold text-[38px] leading-[46px]',
  display: 'font-semibold text-[28px] leading-[34px]',
  figure: 'font-semibold text-[22px] leading-[27px]',
  title: 'font-medium text-[19px] leading-[24px]',
  label: 'font-medium text-[16px] leading-[21px]',
  body: 'font-regular text-[16px] leading-[22px]',
  strong: 'font-medium text-[14px] leading-[19px]',
  small: 'font-regular text-[14px] leading-[20px]',
  caption: 'font-regular text-[13px] leading-[18px]',
  tag: 'font-medium text-[12px] leading-[16px]',
  fine: 'font-regular text-[12px] leading-[16px]',
  tab: 'font-regular text-[11px] leading-[14px]',
  activeTab: 'font-medium text-[11px] leading-[14px]',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  card: 'text-card',
  danger: 'text-danger',
  warning: 'text-warning',
  good: 'text-good',
};

export type Tone = keyof typeof TONES;

/** The pale ground on which each tone is readable. */
export const TINTS = {
  muted: 'bg-page',
  accent: 'bg-tint',
  danger: 'bg-dangerTint',
  warning: 'bg-warningTint',
  good: 'bg-goodTint',
};

export type TintedTone = keyof typeof TINTS;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...rest
}: Props) {
  return (
    <NativeText
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      {...rest}
    />
  );
}
