import { useField } from 'react-final-form';
import type { Answers } from './answers';

// Earlier steps stay mounted, and by default each would redraw on every change to the form.
const config = {
  allowNull: true,
  subscription: { value: true, error: true, touched: true, modified: true },
};

export const useAnswer = (name: keyof Answers) => useField(name, config);
