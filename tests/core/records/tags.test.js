import { parseTags, tagAt } from "@/core/records/tags";

test.each([
  ["#optics#Physics#optics", ["optics", "physics"]],
  ["page#top#end and C#", []],
  ["# ##twice", ["twice"]],
])("the tags of %s", (text, tags) => {
  expect(parseTags(text)).toEqual(tags);
});

test.each([
  ["a #|", { tag: "", start: 2, end: 3 }],
  ["#ph|y b", { tag: "phy", start: 0, end: 4 }],
  ["#one |", undefined],
  ["C#|", undefined],
])("the tag at the cursor in %s", (text, span) => {
  expect(tagAt(text.replace("|", ""), text.indexOf("|"))).toEqual(span);
});
