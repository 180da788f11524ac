import { addSentMessage, mergeLatestPage } from '@/lib/domain/gym/messages';

function createPage(seqs) {
  return { messages: seqs.map((seq) => ({ id: `message-${seq}`, seq })), hasMore: seqs.at(-1) > 1 };
}

describe('mergeLatestPage', () => {
  it('keeps older messages when the pages overlap', () => {
    expect(mergeLatestPage(createPage([3, 2, 1]), createPage([4, 3]))).toEqual(
      createPage([4, 3, 2, 1]),
    );
  });

  it('drops older messages that would leave a gap', () => {
    expect(mergeLatestPage(createPage([2, 1]), createPage([5, 4]))).toEqual(createPage([5, 4]));
  });
});

describe('addSentMessage', () => {
  it.each([
    [2, [2, 1]],
    [3, [3, 2, 1]],
    [4, [4]],
  ])('adds seq %i without a gap or a duplicate', (seq, expected) => {
    expect(addSentMessage(createPage([2, 1]), createPage([seq]).messages[0])).toEqual(
      createPage(expected),
    );
  });
});
