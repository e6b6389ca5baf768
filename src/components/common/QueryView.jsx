import OfflineBanner from './OfflineBanner';
import RequestError from './RequestError';
import SkeletonRows from './SkeletonRows';

/** Draws `children(data)` for a result of `useCachedQuery`, or its loading, error or offline state. */
export default function QueryView({
  query,
  area,
  isPlain,
  skeleton = <SkeletonRows isPlain={isPlain} />,
  children,
}) {
  if (query.data !== undefined) {
    return (
      <>
        <OfflineBanner query={query} />
        {children(query.data)}
      </>
    );
  }
  if (query.error) {
    return <RequestError error={query.error} onRetry={query.refetch} area={area} isPlain={isPlain} />;
  }
  return skeleton;
}
