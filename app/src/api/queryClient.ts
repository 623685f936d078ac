import { QueryClient } from "@tanstack/react-query";

// Without a signal a request fails and its screen says so. The library's default would pause it
// behind a spinner, and send a paused change much later without being asked.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false },
    mutations: { networkMode: "always" },
  },
});
