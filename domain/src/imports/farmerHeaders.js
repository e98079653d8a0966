// Patterns match a whole header after normaliseHeader.
const PERSON =
  "(farmers?|members?|producers?|suppliers?|customers?|किसान|सदस्य|सभासद|शेतकरी|उत्पादक|ખેડૂત|સભાસદ)?";
const NUMBER = "(no|num|number|नं|नंबर|नम्बर|संख्या|क्रमांक|નંબર)";

const HEADER_PATTERNS = {
  code: `${PERSON}(code|id|कोड|કોડ)${NUMBER}?|(farmer|member|producer|supplier|customer|किसान|सदस्य|सभासद|સભાસદ)${NUMBER}`,
  name: `${PERSON}(का|चे|નું)?(full|पूरा)?(name|नाम|नाव|નામ)|nameof(the)?${PERSON}|farmer|किसान|शेतकऱ्याचेनाव`,
  phone: `(phone|mobile|mob|contact|मोबाइल|मोबाईल|फोन|મોબાઇલ|મોબાઈલ|ફોન)${NUMBER}?`,
  village: "(village|गांव|गाँव|गाव|ग्राम|ગામ)(name|कानाम)?",
  milk_type:
    "(milk|animal|cattle)(type)?|type(ofmilk)?|cowbuffalo|दूध(का)?(प्रकार)?|दुधाचाप्रकार|पशु(काप्रकार)?|गायभैंस|દૂધનોપ્રકાર",
  bank_holder:
    "(bank)?(account|ac)?holders?(name)?|beneficiary(name)?|खाताधारक(कानाम)?|खातेदार|ખાતાધારક",
  bank_account: `(bank|बैंक|बँक|બેંક)?(account|acct|acc|ac|खाता|खाते|ખાતા)${NUMBER}?`,
  bank_branch_code: "(bank)?(ifsc?|आईएफएससी)(code|कोड|કોડ)?|(bank)?branchcode",
  advance:
    "(opening)?advance(amount|balance)?(rs|inr)?|(शुरुआती|प्रारंभिक)?(अग्रिम|एडवांस|पेशगी)(राशि|रकम)?|उचल|ઉપાડ",
};

const MILK_TYPE_PATTERNS = {
  cow: "cow|c|cm|गाय|ગાય",
  buffalo: "buffalo|buff?|b|bm|भैंस|भैस|म्हैस|ભેંસ",
  mixed: "mixed|mix|m|मिश्रित|मिक्स|मिश्र|મિશ્ર",
};

/** Lower-cases `text` and keeps only letters, digits and vowel signs (without the nukta). */
function normaliseHeader(text) {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]|\u093C/gu, "");
}

function createMatcher(patterns, suffix = "") {
  const expressions = Object.entries(patterns).map(([key, pattern]) => [
    key,
    new RegExp(`^(${pattern.normalize("NFD").replaceAll("\u093C", "")})${suffix}$`),
  ]);
  return (text) => {
    const normalisedText = normaliseHeader(text);
    return expressions.find(([, expression]) => expression.test(normalisedText))?.[0];
  };
}

/** Returns the farmer field that a header names in one language or two ("Name / नाम"), or undefined. */
export const matchFarmerField = createMatcher(HEADER_PATTERNS, "{1,2}");

/** Returns the milk type that a cell names, or undefined. */
export const matchMilkType = createMatcher(MILK_TYPE_PATTERNS, "(milk|कादूध)?");
