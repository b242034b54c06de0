/** Replaces `before` unless that is already done. It throws if a library's source has changed under the edit. */
module.exports = function replaceOnce(source, before, after) {
  if (source.includes(after)) return source;
  if (source.split(before).length !== 2) throw new Error(`Expected the native source to hold this once: ${before}`);
  return source.replace(before, () => after);
};
