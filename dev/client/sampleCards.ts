import { Asset } from 'expo-asset';
import british from '../cards/british.jpg';
import construction from '../cards/construction.jpg';
import dark from '../cards/dark.jpg';
import dentist from '../cards/dentist.jpg';
import florist from '../cards/florist.jpg';
import trading from '../cards/trading.jpg';

export const sampleCards = Object.entries({ construction, trading, dentist, florist, dark, british }).map(
  ([name, photo]) => ({
    name,
    uri: Asset.fromModule(photo).uri,
  }),
);
