export default { send: async (phone, text) => console.log(JSON.stringify({ msg: 'sms', phone, text })) };
