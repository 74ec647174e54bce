import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { queryClient } from '../src/store/queryClient';

function QueryProvider({ children }) {
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}

export default function renderStoreHook(useHook) {
  return renderHook(useHook, { wrapper: QueryProvider });
}
