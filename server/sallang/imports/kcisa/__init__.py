"""The facility file of the Korea Culture Information Service Agency (한국문화정보원)."""
