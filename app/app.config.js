module.exports = ({ config }) => {
  if (!/^https:\/\/[^/\s]+/.test(process.env.EXPO_PUBLIC_API_URL)) {
    throw new Error(
      "Set EXPO_PUBLIC_API_URL to the server's HTTPS address, such as https://arnika.example.org",
    );
  }
  return config;
};
