import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Calculator from 'lucide-react-native/icons/calculator';
import Divide from 'lucide-react-native/icons/divide';
import Droplet from 'lucide-react-native/icons/droplet';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Ruler from 'lucide-react-native/icons/ruler';

const ICONS = new Map([
  ['vti', Activity],
  ['ivc', Ruler],
  ['tamponade', ListChecks],
  ['cardiac_output', Heart],
  ['filling_pressure', Divide],
  ['rv_pressure', Gauge],
  ['pleural_volume', Droplet],
]);

/** A saved record may name a calculator that the current content no longer has. */
export function getCalculatorIcon(calculatorId: string): LucideIcon {
  return ICONS.get(calculatorId) ?? Calculator;
}
