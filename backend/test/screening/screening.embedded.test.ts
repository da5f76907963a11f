import {rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {describe, expect, onTestFinished, test} from 'vitest';
import {isOffensive, screen} from '../../src/screening/index.ts';
import {runSteka, temporaryFolder} from '../support/index.ts';

// These examples are model-labelled.
test.each([
  ['endings', 'μαλάκας|μαλακισμένο|γαμημένη στέκα|πούστηδες|αρχιδάκια|ηλίθιε'],
  [
    'prefixes',
    'παλιομαλάκα|κωλοτράπεζο|σκατόμπαλα|γαμωστέκα|χοντρομαλάκα|theovlakas',
  ],
  ['case and accents', 'ΜΑΛΑΚΑΣ|μαλακα|ΠοΥτΆνΑ'],
  ['Greeklish', 'ela re malaka|gamw|gamo|poutana|putana|arxidi|hli8ios'],
  ['misspellings', 'ιλίθιος|μαλακησμένο'],
  ['repeated letters', 'malaaaakas|μαλλλάκας|fuuuck|shittt'],
  ['look-alikes and digits', 'm4l4kas|mαlαkας|MAΛAKAΣ|μ@λ@κ@ς|μαλ*κας|sh1t'],
  ['gaps', 'f u c k|μ.α.λ.α.κ.α|μαλ-άκας|μαλ\u200bάκας|a f u c k'],
  ['words inside a nickname', 'malakas99|nikos_malakas|NikosMalakas'],
  [
    'a word run together with a name',
    'nikosmalakas|ΝΙΚΟΣΜΑΛΑΚΑΣ|malakasnikos|mariapoutana|γιωργοςηλιθιος|kostaswanker|fucknikos|omalakas',
  ],
  ['rude address', 'άντε μωρή|ante mori|πάρε τον πούλο|pare ton poulo, file'],
  ['words with no ending', 'μλκ|ψόφα'],
  ['phrases', 'άντε στο διάολο!|re zwo|ρε τομάρι|re gourouni'],
  ['English', 'Fucking hell|motherfucker|bullshit|asshole|idiots|you dick'],
])('sees through %s', (_, texts) => {
  expect(texts.split('|').filter(text => !isOffensive(text))).toEqual([]);
});

test.each([
  [
    'names',
    'Hancock|Dickson|Dick Jaspers|Cummings|Kayla|Gök|Μαλακάσης|Κωλέττης|Malakasis|Malakos|Αράπης',
  ],
  [
    'names that hold a rude word',
    'nikosmalakasis|ΜΑΛΑΚΑΣΙΩΤΗΣ|Malakasakis|Παπαρασκευάς|Εξαρχίδης|Kapoustis|Mori|Νίκος Πούλος|Papadopoulos',
  ],
  [
    'near misses',
    'υποσχέσεις|yposxeseis|έλα μωρέ|το μωρό|το πουλώ|to poulo 50 euro',
  ],
  ['places', 'Scunthorpe|Analipsi|Kolonaki|Κολωνός|Καβάλα|ΠΑΟΚ'],
  ['an accent that makes another word', 'Παίζω μαλακά|Μετά τον γάμο|χάμουρα'],
  [
    'innocent phrases',
    'meta ton gamo|παιζω μαλακα|malako petsaki|τσούλα τη μπίλια',
  ],
  [
    'Greek table talk',
    'ναι, καλό χτύπημα στη γωνία|ξεκόλλα τη μπάλα|ίσως έρθω καθυστερημένος|8ball stis 9, exw trapezi',
  ],
  [
    'English table talk',
    'screw shot, ball in hand, new shaft|assist|class B C D|cheese|45s shot clock, 5-5',
  ],
  ['nothing', '|🎱'],
])('passes %s', (_, texts) => {
  expect(texts.split('|').filter(isOffensive)).toEqual([]);
});

test('a refusal names the field', () => {
  expect(() =>
    screen({note: 'fine', comment: null, targetText: 'skata'}),
  ).toThrow(
    expect.objectContaining({refusal: {code: 'rephrase', field: 'targetText'}}),
  );
});

describe('steka screen', () => {
  function screenWith(words: object, input: string) {
    const DATA_DIR = temporaryFolder();
    onTestFinished(() => rmSync(DATA_DIR, {recursive: true}));
    writeFileSync(join(DATA_DIR, 'screening.json'), JSON.stringify(words));
    return runSteka(['screen'], {DATA_DIR}, input);
  }

  test('answers each line, with the operator’s words added', async () => {
    const words = {
      greek: [{stems: 'μπουφ', endings: 'ος ο'}],
      english: 'muppet',
      allowed: 'Vlakas',
    };
    const {stdout} = await screenWith(
      words,
      'μαλάκα\r\n\nboufos\nmuppets\nVlakas\nvlakas\nγεια',
    );
    expect(stdout).toBe('refused\nok\nrefused\nrefused\nok\nrefused\nok\n');
  });

  test('names what is wrong in the operator’s file', async () => {
    const {code, stderr} = await screenWith(
      {greek: [{stems: 'bouf', endings: '*'}]},
      '',
    );
    expect(code).toBe(1);
    expect(stderr).toMatch(
      /screening\.json.*Greek letters.*greek\[0\]\.stems/s,
    );
  });
});
