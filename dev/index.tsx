import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { DevRoot } from './DevRoot';
import { startDevSession } from './devSession';

const startResultPromise = startDevSession().catch((error: Error) => error);

registerRootComponent(() => <DevRoot startResultPromise={startResultPromise} />);
