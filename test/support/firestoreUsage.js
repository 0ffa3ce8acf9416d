/** Observes a Firestore client's gRPC calls. Pass `settings` to the client; read `usage`. */
export const observeFirestore = (handleQuery = () => {}) => {
  const usage = { readCount: 0, writeCount: 0 };
  const observeCall = properties => {
    const { argument, call, methodDefinition } = properties;
    const query = argument.structuredQuery ?? argument.structuredAggregationQuery?.structuredQuery;
    if (query) handleQuery(query);
    usage.writeCount += argument.writes?.length ?? 0;
    if (methodDefinition.responseStream) {
      call.on('data', reply => {
        if (reply.document || reply.result) usage.readCount += 1;
      });
    }
    return properties;
  };
  return { usage, settings: { 'grpc.callInvocationTransformer': observeCall } };
};
