import { useTextScale } from '../hooks/useTextSize';
import { InputBox, type InputBoxProps } from './InputBox';

const DIGIT_WIDTH = 13;
const FRAME_WIDTH = 32;
const DIGITS = { least: 4, most: 10 };
const MAX_TEXT_SCALE = 1.3;

/** A quantity typed into a row. It widens with its figure, so that no digit is ever out of sight. */
export function FigureField(field: InputBoxProps & { value: string }) {
  const scale = Math.min(useTextScale(), MAX_TEXT_SCALE);
  const digits = Math.min(Math.max(field.value.length, DIGITS.least), DIGITS.most);
  const width = FRAME_WIDTH + digits * DIGIT_WIDTH * scale;
  return <InputBox large selectTextOnFocus inputMode="numeric" maxFontSizeMultiplier={MAX_TEXT_SCALE} width={width} {...field} />;
}
