export { TunerScreen as default } from '../../src/components/tuner/TunerScreen';
