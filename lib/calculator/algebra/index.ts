export { add, negate, PI, subtract } from './form';
export { abs, exp, ln, log, power } from './power';
export { divide, multiply } from './product';
export { acos, asin, atan, cos, fromDegrees, sin, tan } from './trigonometry';
