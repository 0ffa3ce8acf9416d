export default { getHome: async () => ({}) };
