import debounce from "lodash/debounce";
import { useEffect, useState } from "react";
import { createStore } from "zustand";

const SEARCH_DELAY_MS = 150;

/**
 * What the search field holds, and the query that follows it: at once after a
 * pause, and otherwise when the typing pauses.
 */
export const useQuery = () => {
  const [typed] = useState(() => createStore(() => ""));
  const [query, setQuery] = useState("");
  useEffect(() => {
    const follow = debounce((text: string) => setQuery(text), SEARCH_DELAY_MS, {
      leading: true,
    });
    const unsubscribe = typed.subscribe(follow);
    return () => {
      unsubscribe();
      follow.cancel();
    };
  }, [typed]);
  return { typed, query };
};
