"""The official list of the Ministry of Food and Drug Safety (식품의약품안전처)."""
