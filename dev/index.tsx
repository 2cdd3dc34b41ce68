import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { DevRoot } from './DevRoot';
import { startDevSession } from './devSession';

const sessionPromise = startDevSession();

registerRootComponent(() => <DevRoot sessionPromise={sessionPromise} />);
