import { exactValue, parseText } from '@/lib/calculator';

export const sum = (text) => parseText(text, { groupMark: ',' }).value;
export const valueOf = (tree) => exactValue(tree, 'deg').value;
