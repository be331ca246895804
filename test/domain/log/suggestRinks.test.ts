import { suggestRinks } from '../../../src/domain/log/suggestRinks';

const RINKS = ['Riverside rink', 'Patinoire Étoile', 'riverside RINK', 'Town rink'];

test('suggests the rinks that contain the typed text, ignoring case and accents', () => {
  expect(suggestRinks(RINKS, 'ETO')).toEqual(['Patinoire Étoile']);
});

test('suggests each other rink once when the text already names a rink', () => {
  expect(suggestRinks(RINKS, 'Town rink')).toEqual(['Riverside rink', 'Patinoire Étoile']);
});
